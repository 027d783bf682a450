import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../fakes/fake-platform';
import { press, renderApp, submitLine } from '../support/render-app';

it('turns "내일 오후 3시 #장보기 우유" into "우유", due tomorrow at 15:00 with the tag 장보기', async () => {
  const platform = createFakePlatform();
  platform.locale.language = 'ko';
  const app = await renderApp({ platform });

  await submitLine('내일 오후 3시 #장보기 우유');
  await press('예정', 'tab');

  expect(app.getTodos()).toMatchObject([{ title: '우유', dueDate: '2027-01-12', dueTime: '15:00' }]);
  expect(screen.getByRole('button', { name: '우유, 오후 3:00, #장보기' })).toBeOnTheScreen();
});

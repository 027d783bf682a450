import { screen } from '@testing-library/react-native';
import { openDetail, typeText } from '../../support/detail';
import { advanceTimers } from '../../support/render-app';

it('saves notes after a pause in typing, in the same field', async () => {
  const detail = await openDetail();
  const field = screen.getByLabelText('Notes');

  await typeText('Notes', 'First line\n');
  await advanceTimers();

  expect(detail.getTodo().notes).toBe('First line\n');
  expect(field).toBeOnTheScreen();
});

import { fireEvent, render, screen } from '@testing-library/react-native';
import { TextField } from '@/shared/ui/TextField';

function renderAndType() {
  render(<TextField label="Notes" defaultValue="Old" />);
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Old and new');
}

it('leaves defaultValue alone while the user types', () => {
  renderAndType();

  expect(screen.getByLabelText('Notes')).toHaveProp('defaultValue', 'Old');
});

it('passes the typed text with a new colour, because the native field then resets to defaultValue', () => {
  renderAndType();

  screen.rerender(<TextField label="Notes" defaultValue="Old" style={{ color: 'grey' }} />);

  expect(screen.getByLabelText('Notes')).toHaveProp('defaultValue', 'Old and new');
});

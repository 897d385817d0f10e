import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { confirm, ConfirmHost } from './confirm';
import { Dialog } from './Dialog';

const press = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));

test('a dialog with typed text asks, from inside itself, before it closes', async () => {
  const onClose = jest.fn();
  render(
    <>
      <Dialog title="Rename" dirty onClose={onClose} testID="rename" />
      <ConfirmHost />
    </>,
  );
  await press('Close');
  expect(within(screen.getByTestId('rename')).getByText('Discard your changes?')).toBeOnTheScreen();
  await press('Keep editing');
  expect(onClose).not.toHaveBeenCalled();
  await press('Close');
  await press('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a question stays open and shows why its action failed', async () => {
  const action = jest.fn().mockRejectedValueOnce(new Error('The category is not empty'));
  render(<ConfirmHost />);
  let answer;
  await act(async () => {
    answer = confirm({ title: 'Delete Dairy?', confirmLabel: 'Delete', action });
  });
  await press('Delete');
  expect(screen.getByRole('alert')).toHaveTextContent('The category is not empty');
  await press('Delete');
  expect(await answer).toBe(true);
  expect(screen.queryByText('Delete Dairy?')).toBeNull();
});

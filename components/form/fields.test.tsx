import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { Refusal } from '@/domain/refusal';
import { RequestFailure } from '@/services/http/failure';
import { FormFailure, FormMoney } from './fields';
import { useSchemaForm } from './useSchemaForm';

const schema = z.object({ limit: z.number().int().optional() });

function Editor({ save }) {
  const { form, submit } = useSchemaForm(schema, { limit: 500 }, save);
  return (
    <>
      <FormMoney form={form} name="limit" label="Limit" />
      <FormFailure form={form} />
      <Button label="Round up" onPress={() => form.setValue('limit', 10000)} />
      <Button label="Save" onPress={submit} />
    </>
  );
}

const type = (text) => act(async () => fireEvent.changeText(screen.getByLabelText('Limit'), text));
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('money is saved in minor units, and shown as typed until the form sets it', async () => {
  const save = jest.fn();
  render(<Editor save={save} />);
  await type('58,9');
  await press('Save');
  expect(save).toHaveBeenCalledWith({ limit: 5890 });
  expect(screen.getByLabelText('Limit')).toHaveDisplayValue('58,9');
  await press('Round up');
  expect(screen.getByLabelText('Limit')).toHaveDisplayValue('100.00');
});

test('a cleared field does not fall back on its default', async () => {
  const save = jest.fn();
  render(<Editor save={save} />);
  await type('');
  await press('Save');
  expect(save.mock.calls[0][0].limit).toBeUndefined();
  expect(screen.getByLabelText('Limit')).toHaveDisplayValue('');
});

test('unreadable text in an optional field stops the save and says why', async () => {
  const save = jest.fn();
  render(<Editor save={save} />);
  await type('1.250');
  await press('Save');
  expect(save).not.toHaveBeenCalled();
  expect(screen.getByRole('alert')).toHaveTextContent(/thousands/);
});

test.each([
  ['limit', false],
  ['notOnScreen', true],
])('a refusal about %s is shown, and saving can be tried again', async (field, forWholeForm) => {
  const refusal = new Refusal('amount_too_large', {}, { field });
  const save = jest.fn().mockRejectedValueOnce(refusal);
  render(<Editor save={save} />);
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(refusal.message);
  expect(screen.queryByTestId('form-failure') !== null).toBe(forWholeForm);
  await press('Save');
  expect(save).toHaveBeenCalledTimes(2);
  expect(screen.queryByRole('alert')).toBeNull();
});

test("the server's message for a field is shown beside it", async () => {
  const failure = new RequestFailure(422, { code: 'invalid', message: 'No', fields: { limit: 'Too low' } });
  render(<Editor save={() => Promise.reject(failure)} />);
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Too low');
});

test('a double tap saves once', async () => {
  const save = jest.fn();
  render(<Editor save={save} />);
  await act(async () => {
    fireEvent.press(screen.getByText('Save'));
    fireEvent.press(screen.getByText('Save'));
  });
  expect(save).toHaveBeenCalledTimes(1);
});

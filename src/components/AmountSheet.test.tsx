import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AmountSheet} from './AmountSheet';
import {ModalStack} from './ModalStack';

async function submitText(text, props = {}) {
  const onSubmit = jest.fn();
  render(
    <AmountSheet
      visible
      title="Log an amount"
      submitLabel="Add"
      decimalSeparator="."
      onSubmit={onSubmit}
      {...props}
    />,
    {wrapper: ModalStack},
  );
  fireEvent.changeText(screen.getByLabelText('Amount'), text);
  await act(async () =>
    fireEvent.press(screen.getByRole('button', {name: 'Add'})),
  );
  return onSubmit;
}

it('submits an amount with the decimal separator of the phone', async () => {
  const onSubmit = await submitText('1,5', {decimalSeparator: ','});

  expect(onSubmit).toHaveBeenCalledWith(1.5);
});

it('submits 0 with allowZero', async () => {
  const onSubmit = await submitText('0', {allowZero: true});

  expect(onSubmit).toHaveBeenCalledWith(0);
});

it.each([
  ['', 'Enter a number.'],
  ['1.2.3', 'Enter a number with up to three decimals.'],
  ['0', 'Enter a number greater than 0.'],
  ['100001', 'Enter 100,000 or less.'],
])('refuses %j with a message', async (text, expected) => {
  const onSubmit = await submitText(text);

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
  expect(onSubmit).not.toHaveBeenCalled();
});

it('keeps refused text', async () => {
  await submitText('1.2.3');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1.2.3');
});

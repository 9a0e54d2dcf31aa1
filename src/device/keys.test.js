import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { phone } from '../../tests/native/phone.js';
import { typeInto } from '../../tests/native/typeInto.js';
import Field, { VERBATIM } from '../components/forms/Field.js';
import {
  KeysOutsideFields,
  leaveField,
  listenForScans,
} from '../components/scanning/keyStream.js';

const CODE = '7801234567894';
const BY_HAND = { keyMs: 200 };
let heard, stopListening;

function Form(props) {
  const [text, setText] = useState('');
  return (
    <>
      <KeysOutsideFields />
      <Field
        label="Name"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => heard.push('submitted')}
        {...props}
      />
    </>
  );
}

const outside = () => screen.getByTestId('key-listener', { hidden: true });
const field = () => screen.getByLabelText('Name');
const wait = () => act(() => jest.advanceTimersByTime(1000));

beforeEach(() => {
  jest.useFakeTimers();
  heard = [];
  stopListening = listenForScans({
    onScan(code) {
      leaveField();
      heard.push(`scan ${code}`);
    },
    onKey: key => heard.push(key),
  });
});

afterEach(() => {
  act(stopListening);
  jest.useRealTimers();
});

describe.each(['ios', 'android'])('on %s', system => {
  beforeEach(() => phone.setPlatform(system));

  test('with no field focused, a scan, a number and Enter are told apart', () => {
    render(<Form />);
    typeInto(outside, `${CODE}\n`);
    typeInto(outside, '25\b4\n', BY_HAND);
    expect(heard).toEqual([
      `scan ${CODE}`,
      '2',
      '5',
      'Backspace',
      '4',
      'Enter',
    ]);
  });

  test('scans leave no text in a field, even when the phone refuses to have it changed', () => {
    render(<Form />);
    typeInto(field, 'Zip ties', BY_HAND);
    typeInto(field, `${CODE}\nA-1\n`, { refusesText: true });
    expect(heard).toEqual([`scan ${CODE}`, 'scan A-1']);
    expect(field()).toHaveDisplayValue('Zip ties');
  });

  test('a code that ends in Tab, which a phone keeps to itself, is a scan', () => {
    render(<Form />);
    typeInto(field, CODE);
    wait();
    expect(heard).toEqual([`scan ${CODE}`]);
    expect(field()).toHaveDisplayValue('');
  });

  test('a code is whole although the focus moves half-way through it', () => {
    render(<Form />);
    typeInto(outside, '780123');
    typeInto(field, '4567894\n', { pauseMs: 0 });
    expect(heard).toEqual([`scan ${CODE}`]);
  });

  test('a barcode field takes the scan as its whole value', () => {
    render(<Form takesScan />);
    typeInto(field, '12', BY_HAND);
    typeInto(field, `${CODE}\n`);
    expect(heard).toEqual(['submitted']);
    expect(field()).toHaveDisplayValue(CODE);
  });

  test('a word that autocorrection finishes at Enter is no scan', () => {
    render(<Form />);
    typeInto(field, 'ham', BY_HAND);
    typeInto(field, ['mer', '\n']);
    expect(heard).toEqual(['submitted']);
    expect(field()).toHaveDisplayValue('hammer');
  });

  test('dictation is no scan, but a whole code written with its Enter is', () => {
    render(<Form {...VERBATIM} />);
    typeInto(field, ['big', ' red', ' claw', ' hammer']);
    wait();
    typeInto(field, [CODE, '\n']);
    expect(heard).toEqual([`scan ${CODE}`]);
    expect(field()).toHaveDisplayValue('big red claw hammer');
  });
});

test('a field keeps the focus at Enter, until the app knows that a person pressed it', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  render(<Form />);
  expect(field()).toHaveProp('submitBehavior', 'submit');
  typeInto(field, 'saw\n', BY_HAND);
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('changes that Android merged for a busy app are still one scan', () => {
  phone.setPlatform('android');
  render(<Form />);
  typeInto(field, ['78', '0123456', '7894', '\n'], { merged: true, keyMs: 30 });
  expect(heard).toEqual([`scan ${CODE}`]);
});

test('a key that was passed on as typing is taken back when the rest of its code arrives', () => {
  render(<Form />);
  typeInto(outside, '7');
  wait();
  typeInto(outside, '801234567894\n', { pauseMs: 0 });
  expect(heard).toEqual(['7', 'Backspace', `scan ${CODE}`]);
});

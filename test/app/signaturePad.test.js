import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Formik } from 'formik';
import { createRef } from 'react';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import SignaturePad from '../../src/components/signatures/SignaturePad';

const renderPad = async () => {
  const formRef = createRef();
  const navigation = { setOptions: jest.fn() };
  render(
    <NavigationContext value={navigation}>
      <Formik innerRef={formRef} initialValues={{ strokes: [] }}>
        <SignaturePad />
      </Formik>
    </NavigationContext>,
  );
  fireEvent(screen.getByLabelText('Signature pad'), 'layout', {
    nativeEvent: { layout: { width: 300, height: 150 } },
  });
  await act(() => new Promise(setImmediate));
  return { formRef, navigation };
};

const dragTo = (point, finalState = State.END) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId('drawing'), [
      { state: State.BEGAN, x: 10, y: 20 },
      { state: State.ACTIVE, x: 10, y: 20 },
      point,
      { ...point, state: finalState },
    ]),
  );

test('a stroke is stored in pad coordinates, whatever the pad’s size', async () => {
  const { formRef } = await renderPad();
  await dragTo({ x: 150, y: 75 });
  expect(formRef.current.values.strokes).toEqual([[20, 40, 300, 150]]);
});

test('a stroke that leaves the pad stops at its edge', async () => {
  const { formRef } = await renderPad();
  await dragTo({ x: 340, y: -12 });
  expect(formRef.current.values.strokes).toEqual([[20, 40, 600, 0]]);
});

test('a stroke that the system interrupts is kept', async () => {
  const { formRef } = await renderPad();
  await dragTo({ x: 150, y: 75 }, State.CANCELLED);
  expect(formRef.current.values.strokes).toHaveLength(1);
});

test('the Back swipe is off while a pad is on screen', async () => {
  const { navigation } = await renderPad();
  expect(navigation.setOptions).toHaveBeenCalledWith({ gestureEnabled: false });
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { testApi } from '.';
import { pressButton } from './actions';

const STAGE_LAYOUT = { width: 448, height: 600 };

export const createProduct = async () =>
  testApi.createListing(await testApi.createSeller());

export const listPreviews = async user =>
  (await testApi.get('/me/previews?includeUnsaved=true', user)).items;

export const waitForNewestPreview = (user, expectedFields) =>
  waitFor(async () =>
    expect((await listPreviews(user))[0]).toMatchObject(expectedFields),
  );

export const waitForResult = async () => {
  await screen.findByRole('slider');
  await screen.findByRole('button', { name: 'Adjust floor', disabled: false });
};

export const pickTexture = async () => {
  await pressButton('Stone photo from the gallery');
  await screen.findByText('From your gallery');
};

export const layOutStage = async () =>
  fireEvent(await screen.findByTestId('editor-stage'), 'layout', {
    nativeEvent: { layout: STAGE_LAYOUT },
  });

export const performDrag = (gestureId, start, end) =>
  act(async () => {
    const gesture = createGestureController(gestureId);
    gesture.begin(start);
    gesture.activate(start);
    const endEvent = {
      ...end,
      translationX: end.x - start.x,
      translationY: end.y - start.y,
    };
    gesture.update(endEvent);
    gesture.end(endEvent);
  });

import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { configureStore } from '@reduxjs/toolkit';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Provider } from 'react-redux';
import { Header, Text } from '../common';
import { createTextRules, FormScreen, TextField } from '.';

jest.useFakeTimers();

const Stack = createStackNavigator();
const TITLE_RULES = createTextRules({ required: true });

const PreviousScreen = () => <Text>Previous screen</Text>;

const renderForm = ({ onSubmit = jest.fn(), isOnline = true } = {}) => {
  const TitleScreen = ({ navigation }) => {
    const form = useForm({ defaultValues: { title: '' } });
    return (
      <FormScreen
        form={form}
        header={<Header title="Edit" />}
        submitLabel="Save"
        onSubmit={values => onSubmit(values, navigation)}
      >
        <TextField name="title" label="Title" rules={TITLE_RULES} />
      </FormScreen>
    );
  };
  render(
    <Provider
      store={configureStore({
        reducer: () => ({
          auth: { isSessionExpired: false },
          connectivity: { isOnline },
        }),
      })}
    >
      <NavigationContainer
        initialState={{
          index: 1,
          routes: [{ name: 'Previous' }, { name: 'Form' }],
        }}
      >
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation: 'none' }}
        >
          <Stack.Screen name="Previous" component={PreviousScreen} />
          <Stack.Screen name="Form" component={TitleScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </Provider>,
  );
};

const typeTitle = () =>
  fireEvent.changeText(screen.getByLabelText('Title'), 'Kota Blue');
const pressButton = name =>
  fireEvent.press(screen.getByRole('button', { name }));
const waitForFormToClose = () =>
  waitFor(() => expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen());

test('does not submit an invalid form', async () => {
  const onSubmit = jest.fn();
  renderForm({ onSubmit });
  pressButton('Save');
  await screen.findByText('This is required.');
  expect(onSubmit).not.toHaveBeenCalled();
});

test("shows the server's field error and keeps the input", async () => {
  renderForm({
    onSubmit: jest
      .fn()
      .mockRejectedValue({ status: 422, fields: { title: 'too_long' } }),
  });
  typeTitle();
  pressButton('Save');
  await screen.findByText('This is too long.');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Kota Blue');
});

test('submits again after a network error', async () => {
  const onSubmit = jest
    .fn()
    .mockRejectedValueOnce({ status: 0, code: 'network' });
  renderForm({ onSubmit });
  typeTitle();
  pressButton('Save');
  await screen.findByText(/Couldn't reach Shila/);
  pressButton('Save');
  await waitFor(() =>
    expect(screen.queryByText(/Couldn't reach Shila/)).not.toBeOnTheScreen(),
  );
  expect(onSubmit).toHaveBeenCalledTimes(2);
});

test('asks before discarding edits', async () => {
  renderForm();
  typeTitle();
  await screen.findByDisplayValue('Kota Blue');
  pressButton('Back');
  await screen.findByText('Discard your changes?');
  pressButton('Discard');
  await waitForFormToClose();
});

test('leaves without a question when onSubmit navigates', async () => {
  renderForm({
    onSubmit: async (values, navigation) => {
      await Promise.resolve();
      navigation.goBack();
    },
  });
  typeTitle();
  await screen.findByDisplayValue('Kota Blue');
  pressButton('Save');
  await waitForFormToClose();
});

test('disables submission with a reason while offline', async () => {
  renderForm({ isOnline: false });
  await screen.findByText('Connect to the internet to do this.');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

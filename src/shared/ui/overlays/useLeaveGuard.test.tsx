import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderUi } from '@test/render-ui';

import { Button, useLeaveGuard } from '..';

const Stack = createNativeStackNavigator();

function EditedForm() {
  const navigation = useNavigation();
  const { allowLeave } = useLeaveGuard(true);

  function saveForm() {
    allowLeave();
    navigation.goBack();
  }

  return (
    <>
      <Button label="Back" onPress={navigation.goBack} />
      <Button label="Save" onPress={saveForm} />
    </>
  );
}

async function pressButtons(names: string[]) {
  renderUi(
    <NavigationContainer initialState={{ routes: [{ name: 'Home' }, { name: 'Form' }] }}>
      <Stack.Navigator>
        <Stack.Screen name="Home">{() => null}</Stack.Screen>
        <Stack.Screen name="Form" component={EditedForm} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  for (const name of names) await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

it('stays on the form after Keep editing', async () => {
  await pressButtons(['Back', 'Keep editing']);
  expect(screen.getByText('Save')).toBeOnTheScreen();
});

it('leaves the form after Discard', async () => {
  await pressButtons(['Back', 'Discard']);
  expect(screen.queryByText('Save', { includeHiddenElements: true })).toBeNull();
});

it('leaves without asking after allowLeave', async () => {
  await pressButtons(['Save']);
  expect(screen.queryByText('Save', { includeHiddenElements: true })).toBeNull();
});

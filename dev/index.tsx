import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { TextInput, View } from 'react-native';
import { App } from '@/App';
import { createDevServices } from './createDevServices';
import { DevActions } from './devActions';
import { DevMenu } from './menu/DevMenu';

// react-native-web lacks this method, which a text input in a bottom sheet calls when it loses focus.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

const services = createDevServices();
const actions = new DevActions(services);
window.cumbreDev = actions;

registerRootComponent(() => (
  <View style={{ flex: 1 }}>
    <App services={services} />
    <DevMenu actions={actions} />
  </View>
));

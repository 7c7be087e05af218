import '@expo/metro-runtime';
import './browserShims';
import { registerRootComponent } from 'expo';
import { View } from 'react-native';
import { App } from '@/App';
import { createDevServices } from './createDevServices';
import { DevActions } from './devActions';
import { DevMenu } from './menu/DevMenu';

const services = createDevServices();
const actions = new DevActions(services);
window.cumbreDev = actions;

registerRootComponent(() => (
  <View style={{ flex: 1 }}>
    <App services={services} />
    <DevMenu actions={actions} />
  </View>
));

import '@expo/metro-runtime';
import './browserShims';
import { registerRootComponent } from 'expo';
import { StyleSheet, View } from 'react-native';
import { App } from '@/App';
import { createDevServices } from './createDevServices';
import { DevActions } from './devActions';
import { DevMenu } from './menu/DevMenu';

const services = createDevServices();
const actions = new DevActions(services);
window.cumbreDev = actions;

// A desktop browser shows the app at the width of a large phone.
const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: '#2B2F39' },
  phone: { flex: 1, width: '100%', maxWidth: 430, overflow: 'hidden' },
});

registerRootComponent(() => (
  <View style={styles.page}>
    <View style={styles.phone}>
      <App services={services} />
    </View>
    <DevMenu actions={actions} />
  </View>
));

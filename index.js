import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { createStore } from './src/redux/store';
import { startCrashReports } from './src/utils/device/crashReports';

startCrashReports();

const { store, persistor } = createStore();
const Root = () => <App store={store} persistor={persistor} />;

AppRegistry.registerComponent(name, () => Root);

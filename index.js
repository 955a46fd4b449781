import './src/native/polyfills';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {App} from './src/App';
import {createNativeCapabilities} from './src/native/createNativeCapabilities';

const capabilities = createNativeCapabilities();

AppRegistry.registerComponent('Curbmark', () => () => createElement(App, {capabilities}));

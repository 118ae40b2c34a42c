// Installs crypto.getRandomValues, which nanoid needs, before any other module loads.
import 'react-native-get-random-values';
import {createElement, type ReactElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {createAppRuntime} from './src/core/createAppRuntime';
import {createIosServices} from './src/native/createIosServices';
import {nativeViews} from './src/native/views/nativeViews';

// Created outside React, because a background launch renders no view.
const runtime = createAppRuntime(createIosServices());

function Root(): ReactElement {
  return createElement(App, {runtime, nativeViews});
}

AppRegistry.registerComponent(appName, () => Root);

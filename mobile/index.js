import './src/navigation/screenParts';
import { registerRootComponent } from 'expo';
import { App } from './App';
import './src/background/task';

registerRootComponent(App);

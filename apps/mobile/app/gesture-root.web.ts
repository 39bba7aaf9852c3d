// On the web only sheets use gestures, and they bring their own root.
export { View as GestureRoot } from 'react-native';

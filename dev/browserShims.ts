// Fills the gaps between a browser and a phone that would otherwise raise errors in the preview.
import { TextInput } from 'react-native';

// react-native-web lacks this method, which a text input in a bottom sheet calls when it loses focus.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// A browser rejects play() when a screen closes while its clip is loading, and expo-video ignores that promise.
const { play } = HTMLMediaElement.prototype;
HTMLMediaElement.prototype.play = function playWithoutRejection() {
  return play.call(this).catch(() => undefined);
};

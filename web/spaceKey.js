// react-native-web presses only buttons with Space, which is also the standard key for these roles.
const CHOICE_SELECTOR = '[role="checkbox"], [role="radio"], [role="switch"]';

export const pressChoiceOnSpace = event => {
  if (event.key === ' ' && event.target.matches(CHOICE_SELECTOR)) {
    // Space would scroll the list.
    event.preventDefault();
    if (!event.repeat) {
      event.target.click();
    }
  }
};

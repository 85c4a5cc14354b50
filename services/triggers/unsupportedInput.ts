const ANALOG_INPUT_MESSAGE = "Joysticks and analog triggers aren't supported";

export const UNSUPPORTED_INPUT_MESSAGES = {
  JOYSTICK: ANALOG_INPUT_MESSAGE,
  ANALOG_TRIGGER: ANALOG_INPUT_MESSAGE,
  HAT_DPAD: "This D-pad works only with Knurl's keyboard",
};

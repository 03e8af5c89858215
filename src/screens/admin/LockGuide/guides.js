import { Platform } from "react-native";

const IOS_GUIDE = {
  featureName: "Guided Access",
  setupSteps: [
    { title: "Turn on Guided Access", subtitle: "Settings > Accessibility > Guided Access" },
    {
      title: "Set a passcode",
      subtitle: "Tap Passcode Settings, then Set Guided Access Passcode.",
    },
    {
      title: "Set Display Auto-Lock to Never",
      subtitle: "It's on the Guided Access page too.",
    },
  ],
  lockSteps: [
    {
      title: "Triple-click the side or Home button",
      subtitle: "Do it with the kiosk on screen. On an iPad with no Home button, use the top one.",
    },
    { title: "Tap Start", subtitle: "If a menu appears first, pick Guided Access." },
  ],
  unlockStep: {
    title: "Triple-click the same button",
    subtitle: "Enter your Guided Access passcode, then tap End.",
  },
};

const ANDROID_GUIDE = {
  featureName: "App pinning",
  setupSteps: [
    {
      title: "Turn on App pinning",
      subtitle: 'Settings > Security > App pinning. Not there? Search Settings for "pin".',
    },
    {
      title: 'Turn on "Ask for PIN before unpinning"',
      subtitle: "This uses your device's screen lock, not your Boothlight PIN.",
    },
  ],
  lockSteps: [
    {
      title: "Open Overview",
      subtitle: "With the kiosk on screen, swipe up and hold, or tap the Overview button.",
    },
    { title: "Pin Boothlight", subtitle: "Tap the Boothlight icon above its card, then Pin." },
  ],
  unlockStep: {
    title: "Swipe up and hold",
    subtitle: "Or hold Back and Overview together. Then unlock your device.",
  },
};

export const lockGuide = Platform.OS === "android" ? ANDROID_GUIDE : IOS_GUIDE;

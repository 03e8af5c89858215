import { createContext, useContext, useState } from "react";
import { View } from "react-native";
import { styles } from "./styles";

function createActivityEmitter() {
  const listeners = new Set();
  return {
    reportActivity: () => listeners.forEach((listener) => listener()),
    subscribeToActivity(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

const ActivityContext = createContext(null);

/** Reports every touch on `children` without taking it. Text fields report their keystrokes. */
export default function ActivityTracker({ children }) {
  const [emitter] = useState(createActivityEmitter);

  function handleTouch() {
    emitter.reportActivity();
    return false;
  }

  return (
    <ActivityContext value={emitter}>
      <View
        testID="activity-tracker"
        style={styles.root}
        onStartShouldSetResponderCapture={handleTouch}
      >
        {children}
      </View>
    </ActivityContext>
  );
}

export function useActivity() {
  return useContext(ActivityContext);
}

import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 45_000 });

// Answers from the real server arrive on their own time, outside act().
const report = console.error;
console.error = (...parts: unknown[]) => {
  if (!/not wrapped in act|not configured to support act|inside an `act` scope/.test(String(parts[0])))
    report(...parts);
};

// The stack navigator probes for this deprecated module at import.
const warn = console.warn;
console.warn = (...parts: unknown[]) => {
  if (!String(parts[0]).startsWith('InteractionManager has been deprecated')) warn(...parts);
};

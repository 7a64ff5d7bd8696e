import { StatusBar } from 'expo-status-bar';
import Screen from '../Screen.js';
import ThemeScope from '../ThemeScope.js';

/** A Screen that is dark in both themes, so that the photo is the brightest thing on it. */
export default function DarkScreen({ children }) {
  return (
    <ThemeScope scheme="dark">
      <StatusBar style="light" />
      <Screen>{children}</Screen>
    </ThemeScope>
  );
}

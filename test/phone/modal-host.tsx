import { useState } from 'react';
import { Platform } from 'react-native';
import { otherApps } from './other-apps';

/** The native view inside React Native's Modal. iOS tries to present it once, and can refuse. */
export default function ModalHost({ children }) {
  const [isRefused] = useState(Platform.OS === 'ios' && otherApps.isOverApp);
  return isRefused ? null : children;
}

import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { LocalFile } from '@/platform/uploads';

export interface DropZoneProps {
  onFiles: (files: LocalFile[]) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

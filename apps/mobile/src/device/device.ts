import type { User } from '@worthrobe/contract';
import type { ComponentType } from 'react';
import type { DatePickerProps } from './date-picker';
import type { DocumentPicker } from './document-picker';
import type { FileSystem } from './file-system';
import type { ImagePicker } from './image-picker';
import type { ImageCache, ImageViewProps } from './image-view';
import type { MembershipService } from './membership-service';
import type { SecureStorage } from './secure-storage';
import type { ShareSheet } from './share-sheet';
import type { ViewCapture } from './view-capture';

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): void;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

/** Everything the app needs from the phone. An entry point constructs it. */
export interface Device {
  secureStorage: SecureStorage;
  imagePicker: ImagePicker;
  fileSystem: FileSystem;
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;
  viewCapture: ViewCapture;
  imageCache: ImageCache;
  clipboard: Clipboard;
  crashReporter: CrashReporter;
  /** Null in a build with no billing service. */
  membershipService: MembershipService | null;
  /** While mounted, an inline calendar on iOS and a dialog on Android. */
  DatePicker: ComponentType<DatePickerProps>;
  ImageView: ComponentType<ImageViewProps>;
  generateUuid(): string;
  /** An IANA name, such as "Europe/Paris". */
  getTimeZone(): string;
  /** Applies the in-app choice to what the system draws, such as dialogs and the keyboard. */
  setAppearance(appearance: User['appearance']): void;
  hideSplashScreen(): Promise<void>;
}

export type PhotoSource = 'backCamera' | 'frontCamera' | 'gallery';

export interface CapturedPhoto {
  uri: string;
  isPng: boolean;
}

export type CaptureResult =
  { status: 'captured'; photo: CapturedPhoto } | { status: 'cancelled' | 'denied' };

export interface Camera {
  /** Asks for permission if it is undecided. Resolves, with a temporary copy, once the picker is gone. */
  capturePhoto(source: PhotoSource): Promise<CaptureResult>;
  /** The photo of a capture during which Android killed the app. It is handed over once. */
  takePendingPhoto(): Promise<CapturedPhoto | undefined>;
  deleteTemporaryFiles(): Promise<void>;
}

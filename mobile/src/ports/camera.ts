export type PhotoSource = 'backCamera' | 'frontCamera' | 'gallery';

export interface CapturedPhoto {
  uri: string;
  isPng: boolean;
}

export type CaptureResult =
  { status: 'captured'; photo: CapturedPhoto } | { status: 'cancelled' | 'denied' };

export interface Camera {
  /** Asks for permission if it is undecided. The photo is a temporary copy. */
  capturePhoto(source: PhotoSource): Promise<CaptureResult>;
  /** The photo of a capture during which Android killed the app. It is handed over once. */
  takePendingPhoto(): Promise<CapturedPhoto | undefined>;
  deleteTemporaryFiles(): Promise<void>;
}

import type { ComponentType } from 'react';
import type { Result } from '@/domain/result';
import type { BundledDocument, ExtractionErrorCode } from '@/models/document';

/** The app's PDFs and text files. Every asynchronous method rejects when the file system fails. */
export interface FileStore {
  /** Returns the current URI of a file in the document directory. */
  getDocumentUri(fileName: string): string;
  readText(uri: string): Promise<string>;
  /** Reads up to `length` bytes from `offset`. */
  readBase64(uri: string, offset: number, length: number): Promise<string>;
  /** Copies `sourceUri` into the staging directory, which is in the cache. */
  stageCopy(sourceUri: string, fileName: string): Promise<StagedFile>;
  stageText(text: string, fileName: string): Promise<void>;
  /** Moves a staged file into the document directory. */
  commitStagedFile(fileName: string): Promise<void>;
  clearStaging(): Promise<void>;
  /** Deletes a file of the document directory, if it exists. */
  deleteDocumentFile(fileName: string): Promise<void>;
}

export interface StagedFile {
  uri: string;
  byteCount: number;
}

export interface BundledAssets {
  getCatalogue(): readonly BundledDocument[];
  /** Resolves to a local URI that the file store and the page view can read. */
  resolveUri(fileName: string): Promise<string>;
}

export interface PickedFile {
  uri: string;
  name: string;
  /** Some Android document providers report no size. */
  byteCount: number | undefined;
  /** Deletes the copy that the picker made, if any. Never touches the user's original. */
  release(): Promise<void>;
}

export interface DocumentPicker {
  /** Resolves to `null` when the user cancels. */
  pickPdf(): Promise<PickedFile | null>;
}

/** Draws one page at a fixed size. To change any prop, mount a new view. */
export interface PdfPageViewProps {
  uri: string;
  page: number;
  width: number;
  height: number;
  onError(): void;
}

export interface ExtractionProgress {
  /** From 0 to 1. */
  fraction: number;
  /** Set once the file is open. */
  pages?: { extractedCount: number; totalCount: number };
}

export interface ExtractionOptions {
  signal: AbortSignal;
  onProgress(progress: ExtractionProgress): void;
}

/** The content of the document's text file. */
export type ExtractionResult = Result<string, ExtractionErrorCode | 'cancelled'>;

export interface PdfTextExtractor {
  /** Mounted once, at the root of the app. It is invisible, and empty unless `extractText` runs. */
  Host: ComponentType;
  /** Rejects only when a file cannot be read. */
  extractText(file: StagedFile, options: ExtractionOptions): Promise<ExtractionResult>;
}

export interface DocumentAdapters {
  fileStore: FileStore;
  bundledAssets: BundledAssets;
  documentPicker: DocumentPicker;
  PdfPageView: ComponentType<PdfPageViewProps>;
  pdfTextExtractor: PdfTextExtractor;
}

import type { View } from 'react-native';

import type { Entitlement, Product } from '@/domain/pro';

/** Photos and stickers, by their paths relative to the document folder. */
export interface PictureFiles {
  /** Takes over a temporary file. */
  keep(uri: string, path: string): Promise<void>;
  /** Undefined if the file is not on this device. */
  uriOf(path: string): Promise<string | undefined>;
  remove(paths: readonly string[]): Promise<void>;
  removeAll(): Promise<void>;
}

/** Ways to hand the user a file: the share sheet on iOS, a download or the print dialog in a browser. */
export interface Sharing {
  text(name: string, mimeType: string, text: string): Promise<void>;
  /** A PNG of a view, at two or more pixels a point. */
  image(name: string, view: View): Promise<void>;
  saveToPhotos(name: string, view: View): Promise<'saved' | 'denied' | 'downloaded'>;
  pdf(name: string, html: string, page: { width: number; height: number }): Promise<void>;
  /** A bundled font as an address that the HTML of a PDF can load. */
  fontUrl(font: number): Promise<string>;
}

export interface Offer {
  id: Product;
  title: string;
  /** As the store writes it. */
  price: string;
}

export interface Billing {
  /** True where no payment is taken. */
  isPreview: boolean;
  products(): Promise<Offer[]>;
  /** A purchase that the user cancels, or that waits for approval, is no failure and grants nothing. */
  purchase(id: Product): Promise<Entitlement | 'cancelled' | 'pending'>;
  restore(): Promise<Entitlement>;
  current(): Promise<Entitlement>;
  /** Calls back when a purchase arrives unasked: a renewal, or one approved later. */
  watch(onPurchase: () => void): () => void;
}

import type { Adapters } from '@/services/adapters';
import type { Notice } from './noticeStore';

export interface StoreDependencies {
  adapters: Adapters;
  showNotice(notice: Notice): void;
}

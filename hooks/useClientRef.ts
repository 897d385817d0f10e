import { useState } from 'react';
import { till } from '@/services/device';

/** One clientRef for the life of a form, so that a double tap or a retry makes one record. */
export function useClientRef(): string {
  return useState(till.newId)[0];
}

import {
  getCollection,
  getEntry,
  type CollectionName,
  type EntryTypes,
} from '@/content/collections';
import { useLanguage } from '@/contexts/LanguageContext';

/** Returns a content collection in the interface language. */
export function useCollection<Name extends CollectionName>(name: Name): EntryTypes[Name][] {
  return getCollection(name, useLanguage());
}

export function useEntry<Name extends CollectionName>(name: Name, id: string): EntryTypes[Name] {
  return getEntry(name, useLanguage(), id);
}

import type { DirectoryBundle } from '@/domain/lines/bundle';

/**
 * Returns the bundle that is compiled into the app. The module loads on the first call and is cached
 * afterwards. `bundle:check` validates the file before a release, so no runtime validation can hide its lines.
 */
export function getBuiltInBundle(): DirectoryBundle {
  return require('@/content/directory-bundle.json') as DirectoryBundle;
}

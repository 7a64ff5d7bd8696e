import { useEffect } from 'react';
import ImportProgress from './ImportProgress.js';
import { usePhotoImport } from './usePhotoImport.js';

/** Imports the images that were picked after Android had terminated the app behind the picker. */
export default function InterruptedImport() {
  const { progress, resumeImport } = usePhotoImport();

  useEffect(() => {
    resumeImport();
  }, [resumeImport]);

  return <ImportProgress progress={progress} />;
}

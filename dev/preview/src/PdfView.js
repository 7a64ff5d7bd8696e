// Stand-in for the native PDF viewer: pdf.js draws the real file, one page per swipe.
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import { files } from './files.js';
import Pager from './Pager.js';

const PDFJS_URL = `${location.origin}/__dev/pdfjs`;
const MIN_PIXEL_RATIO = 2;
const CANVAS_STYLE = { width: '100%', height: '100%', objectFit: 'contain' };

async function loadDocument(uri) {
  // The gateway serves pdf.js as it is published, because Metro cannot bundle its worker.
  const pdfjs = await import(/* @metro-ignore */ `${PDFJS_URL}/legacy/build/pdf.min.mjs`);
  pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS_URL}/legacy/build/pdf.worker.min.mjs`;
  const data = await files.readBytes(uri);
  return pdfjs.getDocument({ data, standardFontDataUrl: `${PDFJS_URL}/standard_fonts/` }).promise;
}

function PdfPage({ pdfDocument, pageNumber, onError }) {
  const canvasRef = useRef(null);
  const [isRendered, setIsRendered] = useState(false);
  const handleError = useEffectEvent((error) => onError?.(error));

  useEffect(() => {
    const canvas = canvasRef.current;
    async function renderPage() {
      const page = await pdfDocument.getPage(pageNumber);
      const { width, height } = page.getViewport({ scale: 1 });
      const fitScale = Math.min(window.innerWidth / width, window.innerHeight / height);
      const viewport = page.getViewport({ scale: fitScale * Math.max(window.devicePixelRatio, MIN_PIXEL_RATIO) });
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      await page.render({ canvas, viewport }).promise;
      setIsRendered(true);
    }
    renderPage().catch((error) => {
      if (canvas.isConnected) handleError(error);
    });
  }, [pdfDocument, pageNumber]);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={`PDF page ${pageNumber}`}
      aria-busy={!isRendered}
      style={CANVAS_STYLE}
    />
  );
}

function PdfDocument({ uri, style, onLoad, onPageChange, onError }) {
  const [pdfDocument, setPdfDocument] = useState(null);
  const [currentIndex, setCurrentIndex] = useState(0);
  const handleLoad = useEffectEvent((pageCount) => onLoad?.(pageCount));
  const handleError = useEffectEvent((error) => onError?.(error));

  useEffect(() => {
    let isMounted = true;
    async function openDocument() {
      const loadedDocument = await loadDocument(uri);
      if (!isMounted) return loadedDocument.destroy();
      setPdfDocument(loadedDocument);
      handleLoad(loadedDocument.numPages);
    }
    openDocument().catch((error) => {
      if (isMounted) handleError(error);
    });
    return () => {
      isMounted = false;
    };
  }, [uri]);

  useEffect(() => () => pdfDocument?.destroy(), [pdfDocument]);

  function handleIndexChange(index) {
    setCurrentIndex(index);
    onPageChange?.(index + 1);
  }

  if (!pdfDocument) return <View style={style} />;
  return (
    <Pager style={style} onIndexChange={handleIndexChange}>
      {Array.from({ length: pdfDocument.numPages }, (_, index) => (
        <div key={index}>
          {Math.abs(index - currentIndex) <= 1 && (
            <PdfPage pdfDocument={pdfDocument} pageNumber={index + 1} onError={onError} />
          )}
        </div>
      ))}
    </Pager>
  );
}

export default function PdfView(props) {
  return <PdfDocument key={props.uri} {...props} />;
}

// The three native views of the platform. Tests find each by its testID and send it events with fireEvent.
import { PDFDocument } from 'pdf-lib';
import { Children, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

function FakePager({ ref, initialIndex = 0, isScrollEnabled = true, onIndexChange, children }) {
  const [index, setIndex] = useState(initialIndex);

  function selectPage(nextIndex) {
    setIndex(nextIndex);
    onIndexChange(nextIndex);
  }

  useImperativeHandle(ref, () => ({ setIndex: selectPage }));

  return (
    <View testID="pager" onSwipe={isScrollEnabled ? selectPage : undefined}>
      {Children.toArray(children)[index]}
    </View>
  );
}

export function createFakeViews({ platform, controls }) {
  function FakeCameraView({ ref, onReady, ...viewProps }) {
    const isCapturingRef = useRef(false);
    const reportReady = useEffectEvent(onReady);

    useEffect(() => {
      reportReady();
    }, []);

    useImperativeHandle(ref, () => ({
      async takePicture() {
        if (isCapturingRef.current) throw new Error('takePicture was called during another capture');
        isCapturingRef.current = true;
        try {
          return await controls.takePicture();
        } finally {
          isCapturingRef.current = false;
        }
      },
    }));

    return <View testID="camera-view" {...viewProps} />;
  }

  async function countPages(uri) {
    const pdf = await PDFDocument.load(await platform.files.readBytes(uri));
    return pdf.getPageCount();
  }

  function FakePdfView({ uri, onLoad, onPageChange, onError }) {
    const loadPdf = useEffectEvent((pdfUri) => countPages(pdfUri).then(onLoad, onError));

    useEffect(() => {
      loadPdf(uri);
    }, [uri]);

    return <View testID="pdf-view" onPageChange={onPageChange} onError={onError} />;
  }

  return { camera: { ...platform.camera, View: FakeCameraView }, PdfView: FakePdfView, Pager: FakePager };
}

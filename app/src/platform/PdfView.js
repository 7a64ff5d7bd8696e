import Pdf from 'react-native-pdf';

// Android reloads the document whenever a native prop changes, so the current page is never passed back in.
export default function PdfView({ uri, style, onLoad, onPageChange, onError }) {
  return (
    <Pdf
      source={{ uri }}
      style={style}
      horizontal
      enablePaging
      onLoadComplete={(pageCount) => onLoad?.(pageCount)}
      onPageChanged={(pageNumber) => onPageChange?.(pageNumber)}
      onError={onError}
    />
  );
}

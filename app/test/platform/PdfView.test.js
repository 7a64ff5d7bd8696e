import { fireEvent, render, screen } from '@testing-library/react-native';
import PdfView from '../../src/platform/PdfView.js';

jest.mock('react-native-pdf', () => 'Pdf');

const uri = 'file:///documents/report.pdf';
const onLoad = jest.fn();
const onPageChange = jest.fn();

beforeEach(() => {
  render(<PdfView uri={uri} onLoad={onLoad} onPageChange={onPageChange} />);
});

it('pages horizontally through the file', () => {
  expect(screen.root.props).toMatchObject({ source: { uri }, horizontal: true, enablePaging: true });
});

it('reports the page count on load', () => {
  fireEvent(screen.root, 'loadComplete', 5, '/documents/report.pdf', { width: 595, height: 842 });

  expect(onLoad).toHaveBeenCalledWith(5);
});

it('reports a page change without passing the page back to the native view', () => {
  fireEvent(screen.root, 'pageChanged', 2, 5);

  expect(onPageChange).toHaveBeenCalledWith(2);
  expect(screen.root).not.toHaveProp('page');
});

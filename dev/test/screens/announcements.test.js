import { render } from '@testing-library/react-native';
import Banner from '@workmark/app/src/components/Banner.js';
import FieldError from '@workmark/app/src/components/FieldError.js';
import { AccessibilityInfo } from 'react-native';

it('announces a field error', () => {
  render(<FieldError message="Enter a name" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name');
});

it('announces the title of a danger banner', () => {
  render(<Banner tone="danger" title="1 photo not saved" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('1 photo not saved');
});

it('does not announce a neutral banner', () => {
  render(<Banner tone="neutral" title="Joining a team?" />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

import { Component } from 'react';
import { reportCrash } from '../../utils/crashReports';
import { resetPageUrl } from '../../utils/page';
import { Button } from '../Button';
import { CenteredPage } from '../layout/CenteredPage';

export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    reportCrash(error);
    this.props.onCrash?.();
  }

  restartApp = () => {
    resetPageUrl();
    this.setState({ hasCrashed: false });
  };

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <CenteredPage
        title="Something went wrong"
        message="Vestry could not show this screen. Your notes and ticks are safe on this device."
      >
        <Button label="Go to Today" onPress={this.restartApp} />
      </CenteredPage>
    );
  }
}

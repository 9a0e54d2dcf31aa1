// React Native's Modal. iOS dismisses it some time after `visible` turns false.
import { Component } from 'react';
import { Platform, View } from 'react-native';
import { state } from '../state.js';

const DISMISSAL_MS = 30;

export default class Modal extends Component {
  state = { phase: 'hidden' };

  static getDerivedStateFromProps({ visible }, { phase }) {
    if (visible) {
      // UIKit refuses to present during a dismissal, and React Native does not try again.
      const isRefused = phase === 'dismissing' || phase === 'refused';
      return { phase: isRefused ? 'refused' : 'shown' };
    }
    const lingers =
      Platform.OS === 'ios' && (phase === 'shown' || phase === 'dismissing');
    return { phase: lingers ? 'dismissing' : 'hidden' };
  }

  componentDidUpdate(props, { phase }) {
    if (phase === 'shown' && this.state.phase === 'dismissing') {
      this.timer = setTimeout(this.endDismissal, DISMISSAL_MS);
    }
  }

  componentWillUnmount() {
    clearTimeout(this.timer);
  }

  endDismissal = () =>
    this.setState(
      ({ phase }) => (phase === 'dismissing' ? { phase: 'hidden' } : null),
      () => state.losesDismissals || this.props.onDismiss?.(),
    );

  render() {
    const { onRequestClose, children } = this.props;
    return ['shown', 'dismissing'].includes(this.state.phase) ? (
      <View testID="modal" onRequestClose={onRequestClose}>
        {children}
      </View>
    ) : null;
  }
}

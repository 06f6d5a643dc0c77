import { Component, type PropsWithChildren } from 'react';

import { CrashScreen } from './CrashScreen';

/** Replaces a subtree that threw during rendering with a screen that can mount it again. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
    override state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    override render() {
        if (this.state.hasError) {
            return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
        }
        return this.props.children;
    }
}

import {Component, type ReactNode} from 'react';

interface Props {
    fallback(error: unknown, retry: () => void): ReactNode;
    children: ReactNode;
}

/** React can only catch a rendering error in a class. */
export class CrashBoundary extends Component<Props, {error?: unknown}> {
    state: {error?: unknown} = {};

    static getDerivedStateFromError(error: unknown) {
        return {error};
    }

    render() {
        const {error} = this.state;
        return error ? this.props.fallback(error, () => this.setState({error: undefined})) : this.props.children;
    }
}

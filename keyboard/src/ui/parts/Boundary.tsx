import type { KeyboardModel } from "@jackdaw/keyboard/src/state/createKeyboard";
import { Component, type ReactNode } from "react";
import { ModelContext } from "../context";

interface Props {
  fallback?: ReactNode;
  children: ReactNode;
}

/** Keeps a fault in one part from taking the keys down with it. A new `key` tries again. */
export class Boundary extends Component<Props, { hasFailed: boolean }> {
  static override contextType = ModelContext;
  override state = { hasFailed: false };

  static getDerivedStateFromError = () => ({ hasFailed: true });

  override componentDidCatch() {
    (this.context as KeyboardModel).host.faults.record("screen.draw");
  }

  override render() {
    return this.state.hasFailed ? this.props.fallback : this.props.children;
  }
}

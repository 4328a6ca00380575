import './frame.css';

// React Native Web takes the window's width from the visual viewport. Screens must lay out for the column instead.
Object.defineProperty(window.visualViewport, 'width', { get: () => document.body.clientWidth });

/* Each DM Sans weight is its own family, so a browser would draw Hindi and Chinese in the regular fallback font. */
[style*='DMSans_700Bold'] {
  font-weight: 700;
  font-synthesis: none;
}

/* A wide window shows the app in a phone-sized column. The transform keeps fixed-position sheets inside it. */
@media (min-width: 600px) {
  html {
    background: #8a8a86;
  }

  body {
    width: 390px;
    margin: 0 auto;
    transform: translateZ(0);
  }
}

"""Sessions, tokens and e-mail sign-in."""

@rem The npm scripts use the shell's `exec`, so that signals reach the program. This stands in for it on Windows.
@%*

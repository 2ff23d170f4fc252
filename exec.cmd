@rem The npm commands that serve start with "exec", so that a signal to npm reaches the server. Windows finds this instead.
@%*

#!/bin/sh
# Xcode runs this first, with the build's settings in the environment.
[ "$CONFIGURATION" = Debug ] && exit 0

case "$SERVER_HOST" in
  '')
    echo 'error: A release needs SERVER_HOST in phone.xcconfig. See docs/release.md.' >&2
    exit 1
    ;;
  *[!A-Za-z0-9.-]*)
    echo 'error: SERVER_HOST must be a bare host name, such as coach.example.com.' >&2
    exit 1
    ;;
esac

# Fails a release build that lacks the settings of docs/phone.md.
[ "$CONFIGURATION" = Release ] || exit 0

case "$SHILA_API_URL" in
  https://*) [ -n "$SHILA_LINK_HOST" ] && exit 0 ;;
esac
echo "error: A release build needs an https:// SHILA_API_URL and SHILA_LINK_HOST." >&2
exit 1

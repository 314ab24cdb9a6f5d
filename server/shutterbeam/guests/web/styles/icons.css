/* An Ionicon in the current text colour: <span class="icon icon-close"></span>. */
.icon {
  display: inline-block;
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  background-color: currentColor;
  mask-position: center;
  mask-repeat: no-repeat;
  mask-size: contain;
}

.icon-alert {
  mask-image: url('icons/alert-circle-outline.svg');
}
.icon-arrow-up {
  mask-image: url('icons/arrow-up-outline.svg');
}
.icon-camera {
  mask-image: url('icons/camera-outline.svg');
}
.icon-chat {
  mask-image: url('icons/chatbubble-ellipses.svg');
}
.icon-checkmark {
  mask-image: url('icons/checkmark-outline.svg');
}
.icon-close {
  mask-image: url('icons/close-outline.svg');
}
.icon-download {
  mask-image: url('icons/download-outline.svg');
}
.icon-flag {
  mask-image: url('icons/flag-outline.svg');
}
.icon-images {
  mask-image: url('icons/images-outline.svg');
}
.icon-language {
  mask-image: url('icons/globe-outline.svg');
}
.icon-link {
  mask-image: url('icons/link-outline.svg');
}
.icon-lock {
  mask-image: url('icons/lock-closed-outline.svg');
}
.icon-more {
  mask-image: url('icons/ellipsis-horizontal.svg');
}
.icon-offline {
  mask-image: url('icons/cloud-offline-outline.svg');
}
.icon-open {
  mask-image: url('icons/open-outline.svg');
}
.icon-person {
  mask-image: url('icons/person.svg');
}
.icon-person-remove {
  mask-image: url('icons/person-remove-outline.svg');
}
.icon-scan {
  mask-image: url('icons/scan-outline.svg');
}
.icon-share {
  mask-image: url('icons/share-outline.svg');
}
.icon-shield {
  mask-image: url('icons/shield-checkmark-outline.svg');
}
.icon-time {
  mask-image: url('icons/time-outline.svg');
}
.icon-trash {
  mask-image: url('icons/trash-outline.svg');
}
.icon-unlink {
  mask-image: url('icons/unlink-outline.svg');
}
.icon-zoom {
  mask-image: url('icons/search-outline.svg');
}
.icon-previous {
  mask-image: url('icons/chevron-back-outline.svg');
}
.icon-next {
  mask-image: url('icons/chevron-forward-outline.svg');
}

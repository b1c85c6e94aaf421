#!/bin/sh
# Draws the app's icons, a sun rising over two waves, with ImageMagick.
set -e
cd "$(dirname "$0")"

wave='q75,-64 150,0 t150,0 t150,0 t150,0'

# file, ground, sun, upper wave, lower wave, scale of the mark, size
draw() {
  convert -size 1024x1024 "xc:$2" -draw "
    translate 512,512 scale $6,$6 translate -512,-540
    fill '$3' path 'M322,500 a190,190 0 0 1 380,0 z'
    fill none stroke-width 60 stroke-linecap round stroke-linejoin round
    stroke '$4' path 'M212,612 $wave'
    stroke '$5' path 'M212,744 $wave'" -resize "$7" -depth 8 -strip "$1"
}

draw icon.png '#1c1917' '#fbbf24' '#fafaf9' '#2dd4bf' 1.05 1024
# Android's launchers may crop all but the middle 61%.
draw icon-foreground.png none '#fbbf24' '#fafaf9' '#2dd4bf' 0.75 1024
draw icon-notification.png none white white white 1.4 96

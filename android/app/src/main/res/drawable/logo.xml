<?xml version="1.0" encoding="utf-8"?>
<!-- The logo within the 66 dp safe zone of a 108 dp adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.52"
        android:scaleY="0.52"
        android:translateX="28"
        android:translateY="28">
        <path
            android:fillColor="#FFD83D"
            android:pathData="M77.63,11.98 A47,47 0 0 1 89.68,75.18 L78.82,53.23 A29,29 0 0 0 55.04,21.44 Z M69.12,92.94 A47,47 0 0 1 8.35,71.77 L32.79,73.34 A29,29 0 0 0 72.22,68.64 Z M3.26,45.09 A47,47 0 0 1 51.97,3.04 L38.39,23.43 A29,29 0 0 0 22.75,59.92 Z M35,50 A15,15 0 0 1 65,50 A15,15 0 0 1 35,50 Z" />
    </group>
</vector>

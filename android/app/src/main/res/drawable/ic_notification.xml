<!-- Drawn by scripts/draw-icons.mjs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="1024" android:viewportHeight="1024">
    <group android:pivotX="512" android:pivotY="512" android:scaleX="1.7" android:scaleY="1.7">
        <path android:fillColor="#FFFFFF" android:pathData="M512 440C462 406 388 366 388 302C388 262 417 236 451 236C478 236 500 252 512 276C524 252 546 236 573 236C607 236 636 262 636 302C636 366 562 406 512 440Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M312 452H492V548H312Q288 548 288 524V476Q288 452 312 452ZM532 452H712Q736 452 736 476V524Q736 548 712 548H532Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M322 574H492V764H366Q322 764 322 720ZM532 574H702V720Q702 764 658 764H532Z" />
    </group>
</vector>
